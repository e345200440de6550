import { selectText, type Trail } from '@trails/content';
import { router } from 'expo-router';
import Footprints from '@lucide/icons/icons/footprints';
import { useState } from 'react';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { DownloadOffer } from '../downloads/download-offer';
import { useDownloadState } from '../downloads/use-download-state';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';
import { BackgroundTrackingNotice, useIsBackgroundAllowed } from './background-tracking-notice';
import { ResumeWalkButton } from './resume-walk-button';
import { useJourney, useJourneyTrail } from './use-walk';

/** Resumes this trail's walk, or starts one after offering whatever it still lacks. */
export function StartWalkButton({ trail }: { trail: Trail }) {
  const { walk } = useServices();
  const { formatMessage, language } = useTranslator();
  const { isRunning, runTask } = useTask('walk.startFailed');
  const [step, setStep] = useState<'confirmReplace' | 'prepare' | null>(null);
  const journey = useJourney();
  const journeyTrail = useJourneyTrail();
  const { isAvailableOffline } = useDownloadState(trail);
  const isBackgroundAllowed = useIsBackgroundAllowed();
  if (journey?.trailId === trail.id && !isRunning) return <ResumeWalkButton />;

  function startWalk(): void {
    setStep(null);
    void runTask(async () => {
      await walk.startWalk(trail);
      router.navigate('/walk');
    });
  }

  function prepareWalk(): void {
    if (isAvailableOffline && isBackgroundAllowed) startWalk();
    else setStep('prepare');
  }

  const label = formatMessage('walk.start');
  const sheetTitle = formatMessage('walk.prepare.title');
  return (
    <>
      <Button
        icon={Footprints}
        label={label}
        onPress={journey ? () => setStep('confirmReplace') : prepareWalk}
      />
      {step === 'confirmReplace' && (
        <ConfirmDialog
          title={formatMessage('walk.replace.title')}
          message={formatMessage('walk.replace.body', { title: selectText(journeyTrail?.title, language) })}
          confirmLabel={formatMessage('walk.replace.confirm')}
          onConfirm={prepareWalk}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'prepare' && (
        <Sheet
          label={sheetTitle}
          onClose={() => setStep(null)}
          footer={<Button icon={Footprints} label={label} onPress={startWalk} />}
        >
          <Text variant="heading" headingLevel={2}>
            {sheetTitle}
          </Text>
          <DownloadOffer trail={trail} />
          <BackgroundTrackingNotice />
          {isAvailableOffline && isBackgroundAllowed && <Text>{formatMessage('walk.prepare.ready')}</Text>}
        </Sheet>
      )}
    </>
  );
}

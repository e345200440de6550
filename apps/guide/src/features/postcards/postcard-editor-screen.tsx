import { selectText } from '@trails/content';
import { router, useLocalSearchParams, usePreventRemove } from 'expo-router';
import Camera from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import Share2 from '@lucide/icons/icons/share-2';
import SwitchCamera from '@lucide/icons/icons/switch-camera';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import type { CameraHandle } from '../../ports/camera';
import type { PostcardCanvasHandle } from '../../ports/postcard-images';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { useTrails } from '../downloads/use-trails';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';
import { CameraUnavailable } from './camera-unavailable';
import { FrameCarousel } from './frame-carousel';
import { DEFAULT_FRAME } from './frames';
import { PostcardFields } from './postcard-fields';
import { PostcardPreview } from './postcard-preview';
import { usePhotoSource } from './use-photo-source';

export function PostcardEditorScreen() {
  const { ports, postcards, toasts } = useServices();
  const { formatMessage, language } = useTranslator();
  const parameters = useLocalSearchParams<{ trailId?: string }>();
  const source = usePhotoSource();
  const cameraRef = useRef<CameraHandle>(null);
  const canvasRef = useRef<PostcardCanvasHandle>(null);
  const [frame, setFrame] = useState(DEFAULT_FRAME);
  const [caption, setCaption] = useState('');
  const [trailId, setTrailId] = useState(parameters.trailId ?? null);
  const [canvasStatus, setCanvasStatus] = useState('loading');
  const [isFinished, setIsFinished] = useState(false);
  const [blockedExit, setBlockedExit] = useState<{ repeat(): void } | null>(null);
  const capturing = useTask('postcards.captureFailed');
  const saving = useTask('postcards.saveFailed');
  const sharing = useTask('postcards.shareFailed');

  const trail = useTrails().find(({ id }) => id === trailId);
  const hasPhoto = source.photoUri !== null;
  const canSave = canvasStatus === 'ready' && !saving.isRunning;
  const allowExit = usePreventRemove((hasPhoto || caption !== '') && !isFinished, setBlockedExit);

  async function takePhoto(): Promise<void> {
    if (cameraRef.current) source.setPhotoUri(await cameraRef.current.takePhoto());
  }

  async function savePostcard({ shouldShare } = { shouldShare: false }): Promise<void> {
    if (!canvasRef.current) return;
    const details = { frameId: frame.id, caption: caption.trim(), trailId: trail?.id ?? null };
    const { filePath } = await postcards.savePostcard(await canvasRef.current.captureJpeg(), details);
    toasts.showToast(formatMessage('postcards.saved'));
    setIsFinished(true);
    if (shouldShare) await sharing.runTask(() => ports.postcardImages.shareImage(filePath));
    allowExit();
    router.dismissTo('/postcards');
  }

  const footer = (
    <View style={styles.actions}>
      <IconButton
        variant="secondary"
        icon={Images}
        label={formatMessage('postcards.pick')}
        onPress={source.pickPhoto}
      />
      <Button
        label={formatMessage(hasPhoto ? 'postcards.save' : 'postcards.capture')}
        disabled={hasPhoto ? !canSave : source.cameraStatus !== 'ready'}
        onPress={() => (hasPhoto ? saving.runTask(savePostcard) : capturing.runTask(takePhoto))}
        style={styles.mainAction}
      />
      <IconButton
        variant="secondary"
        icon={hasPhoto ? Camera : SwitchCamera}
        label={formatMessage(hasPhoto ? 'postcards.retake' : 'postcards.flip')}
        onPress={hasPhoto ? source.restartCamera : source.flipCamera}
      />
    </View>
  );

  const isBlocked = !hasPhoto && source.cameraStatus === 'unavailable';
  return (
    <Screen title={formatMessage('postcards.make')} hasBackButton footer={!isBlocked && footer}>
      {isBlocked ? (
        <CameraUnavailable source={source} />
      ) : (
        <>
          {canvasStatus === 'failed' && (
            <Banner tone="warning" icon={TriangleAlert} message={formatMessage('postcards.loadFailed')} />
          )}
          <PostcardPreview
            source={source}
            frame={frame}
            caption={caption}
            trailTitle={selectText(trail?.title, language)}
            cameraRef={cameraRef}
            canvasRef={canvasRef}
            onStatusChange={setCanvasStatus}
          />
          <FrameCarousel frame={frame} onSelect={setFrame} />
        </>
      )}
      {hasPhoto && (
        <>
          <PostcardFields
            caption={caption}
            trailId={trail?.id ?? null}
            onCaptionChange={setCaption}
            onTrailChange={setTrailId}
          />
          <Button
            variant="secondary"
            icon={Share2}
            label={formatMessage('postcards.saveAndShare')}
            disabled={!canSave}
            onPress={() => saving.runTask(() => savePostcard({ shouldShare: true }))}
          />
        </>
      )}
      {blockedExit && (
        <ConfirmDialog
          title={formatMessage('postcards.discard.title')}
          message={formatMessage('postcards.discard.body')}
          confirmLabel={formatMessage('postcards.discard.confirm')}
          isDestructive
          onConfirm={() => {
            setIsFinished(true);
            blockedExit.repeat();
          }}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainAction: { flex: 1 },
});

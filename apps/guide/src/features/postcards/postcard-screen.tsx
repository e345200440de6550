import { router, useLocalSearchParams } from 'expo-router';
import Share2 from '@lucide/icons/icons/share-2';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatDate } from '../../i18n/format-date';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';
import { NotFoundScreen } from '../trails/not-found-screen';
import { PostcardImage, usePostcardFrameStyle } from './postcard-image';
import { formatPostcardLabel } from './postcard-label';

export function PostcardScreen() {
  const { ports, postcards } = useServices();
  const translator = useTranslator();
  const { formatMessage, language } = translator;
  const { id } = useLocalSearchParams<{ id: string }>();
  const postcard = useStore(postcards.state, (state) =>
    state.postcards.find((candidate) => candidate.id === id),
  );
  const frameStyle = usePostcardFrameStyle(0.7);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useTask('postcards.shareFailed');
  const deletion = useTask('postcards.deleteFailed');
  if (!postcard) return deletion.isRunning ? null : <NotFoundScreen />;

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="danger"
        icon={Trash}
        label={formatMessage('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        icon={Share2}
        label={formatMessage('postcards.share')}
        onPress={() => sharing.runTask(() => ports.postcardImages.shareImage(postcard.filePath))}
        style={styles.share}
      />
    </View>
  );

  return (
    <Screen title={formatMessage('postcards.postcard')} hasBackButton isTextOnly footer={footer}>
      <View style={styles.content}>
        <View accessible role="img" aria-label={formatPostcardLabel(postcard, translator)} style={frameStyle}>
          <PostcardImage filePath={postcard.filePath} />
        </View>
        <Text variant="caption" color="textMuted">
          {formatDate(postcard.createdAt, language)}
        </Text>
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={formatMessage('postcards.delete.title')}
          message={formatMessage('postcards.delete.body')}
          confirmLabel={formatMessage('postcards.delete.confirm')}
          isDestructive
          onConfirm={() =>
            deletion.runTask(async () => {
              await postcards.deletePostcard(postcard);
              router.dismissTo('/postcards');
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  share: { flexGrow: 1 },
});

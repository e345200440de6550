import { selectTranslation, type AssetOwner } from '@trails/content';
import ImageIcon from '@lucide/icons/icons/image';
import { StyleSheet, View } from 'react-native';
import { useLanguageSelection } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { RetryingImage } from '../../ui/retrying-image';
import { getLanguageProps } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme';
import { useIsOnline } from '../catalog/use-is-online';
import { useAssetUri } from '../downloads/use-asset-uri';

interface PictureProps {
  owner: AssetOwner;
  path: string;
  /** A thumbnail is cropped to fill its frame. A full picture is shown whole. */
  variant: 'full' | 'thumbnail';
  aspectRatio?: number;
  /** Hides the picture from screen readers, where adjacent text already names it. */
  isDecorative?: boolean;
}

/** A picture from the download if it is stored, else from the server. Its thumbnail shows while it loads. */
export function Picture({ owner, path, variant, aspectRatio = 3 / 2, isDecorative = false }: PictureProps) {
  const { colors } = useTheme();
  const { language } = useLanguageSelection();
  const isOnline = useIsOnline();
  const info = owner.imageInfo[path];
  const thumbnailPath = info?.thumbnail ?? null;
  const thumbnailUri = useAssetUri(owner, thumbnailPath);
  const fullUri = useAssetUri(owner, variant === 'full' || thumbnailPath === null ? path : null);
  const alt = isDecorative ? undefined : selectTranslation(info?.alt, language);
  const contentFit = variant === 'full' ? 'contain' : 'cover';
  return (
    <View
      {...(alt && {
        accessible: true,
        role: 'img',
        'aria-label': alt.value,
        ...getLanguageProps(alt.language),
      })}
      aria-hidden={!alt}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceSunken }]}
    >
      <Icon glyph={ImageIcon} color="border" />
      <RetryingImage uri={thumbnailUri} contentFit={contentFit} isOnline={isOnline} />
      <RetryingImage uri={fullUri} contentFit={contentFit} isOnline={isOnline} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.picture,
    overflow: 'hidden',
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { Video } from './video';

const FRAME = 'overflow-hidden border border-call-muted bg-call-page';

interface OwnPictureProps {
  stream: MediaStream;
  isMirrored: boolean;
  isSmall: boolean;
  /** Missing where there is only one camera. */
  onTurn: (() => unknown) | undefined;
}

/** Pressing it switches the camera, which keeps the other controls to one row on a phone. */
export function OwnPicture({ stream, isMirrored, isSmall, onTurn }: OwnPictureProps): ReactElement {
  const { t } = useTranslation();
  const video = <Video isOwn isMirrored={isMirrored} stream={stream} />;
  if (!onTurn) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('visits.call.ownPicture')}
        className={`h-28 w-36 rounded-[12px] ${FRAME}`}
      >
        {video}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('visits.call.turnCamera')}
      frame={`${FRAME} ${isSmall ? 'w-14' : 'w-28'}`}
      onPress={onTurn}
    >
      <View className={isSmall ? 'h-12' : 'h-24'}>{video}</View>
      <View className="flex-row items-center justify-center gap-1.5 bg-call-control p-1.5">
        <Icon name="refresh-cw" size={18} colour="call-ink" />
        {!isSmall && (
          <Text variant="label" colour="call-ink" maxFontSizeMultiplier={1} className="flex-1">
            {t('visits.call.turnCamera')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

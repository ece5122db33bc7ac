import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAppearance } from '../../contexts/AppearanceContext';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ACTION_WIDTH = 76;

interface SwipeableRowProps {
  canDelete: boolean;
  onCopy: () => void;
  onDelete: () => void;
  onOpen: (row: SwipeableMethods) => void;
  children: React.ReactNode;
}

export function SwipeableRow({
  canDelete,
  onCopy,
  onDelete,
  onOpen,
  children,
}: SwipeableRowProps): React.JSX.Element {
  const rowRef = useRef<SwipeableMethods>(null);
  // The buttons exist only while they can be seen, which keeps a row cheap and the screen reader off them.
  const [isRevealed, setIsRevealed] = useState(false);

  function revealActions(): void {
    setIsRevealed(true);
    if (rowRef.current) {
      onOpen(rowRef.current);
    }
  }

  function runAction(action: () => void): void {
    rowRef.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableWillOpen={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isRevealed && (
            <>
              <SwipeAction kind="copy" isDisabled={false} onPress={() => runAction(onCopy)} />
              <SwipeAction kind="delete" isDisabled={!canDelete} onPress={() => runAction(onDelete)} />
            </>
          )}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

interface SwipeActionProps {
  kind: 'copy' | 'delete';
  isDisabled: boolean;
  onPress: () => void;
}

function SwipeAction({ kind, isDisabled, onPress }: SwipeActionProps): React.JSX.Element {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const enabledColor = kind === 'copy' ? palette.accent : palette.danger;
  const foreground = isDisabled ? 'textMuted' : 'onAccent';

  return (
    <Pressable
      role="button"
      aria-disabled={isDisabled}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { backgroundColor: isDisabled ? palette.surface : enabledColor },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={kind === 'copy' ? 'copy' : 'trash'} size={22} color={foreground} />
      <AppText variant="captionStrong" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`common.${kind}`)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  actions: { width: 2 * ACTION_WIDTH, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacingScale.xs },
  pressed: { opacity: metrics.pressedOpacity },
});

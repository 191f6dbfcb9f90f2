import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { TextButton, type Action } from '../buttons/TextButton';
import { MutedContext, useTintColor, type Tone } from '../theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../tokens';
import { useIsTextLarge } from '../useIsTextLarge';

/** A longer label would leave too little width for the message, so it goes below. */
const MAX_INLINE_ACTION_LENGTH = 8;

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: string;
  maxDetailLines?: number;
  action?: Action;
  /** Drawn at the end of the row. */
  children?: ReactNode;
}

function NoticeContent({
  icon,
  tone,
  title,
  detail,
  maxDetailLines,
  action,
  children,
}: NoticeProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isActionInline =
    action !== undefined && !isTextLarge && action.label.length <= MAX_INLINE_ACTION_LENGTH;
  return (
    <View style={[styles.notice, { backgroundColor: useTintColor(tone) }]}>
      <Icon icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <View accessible role="alert" style={styles.texts}>
          <Text weight="medium" tone={tone}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="secondary" numberOfLines={maxDetailLines}>
              {detail}
            </Text>
          )}
        </View>
        {action && !isActionInline && (
          <View style={[styles.actionBelow, isTextLarge && styles.largeActionBelow]}>
            <TextButton {...action} tone="primary" />
          </View>
        )}
      </View>
      {isActionInline && <TextButton {...action} tone="primary" />}
      {children}
    </View>
  );
}

/** A tinted message. It keeps its color inside stale content. */
export function Notice(props: NoticeProps): ReactElement {
  return (
    <MutedContext value={false}>
      <NoticeContent {...props} />
    </MutedContext>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { paddingVertical: 10 },
  actionBelow: { alignItems: 'flex-start', marginTop: -16 },
  largeActionBelow: { marginTop: -8, marginBottom: 8 },
});

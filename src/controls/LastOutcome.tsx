import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatTimestamp, formatTimeWithSeconds } from '@/format/time';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { MESSAGE_ICONS } from '@/ui/feedback/toast';
import { useToday } from '@/ui/useClockValue';
import { useController } from './ControllerProvider';
import { describeRequest } from './controlMessages';

/** The outcome of the last control, which remains after its toast is gone. */
export function LastOutcome(): ReactElement | null {
  const request = useStore(useController().store, (state) => state.lastRequest);
  const today = useToday();
  if (!request) return null;
  const { tone, title, detail } = describeRequest(request);
  const time = formatTimestamp(request.sentAt, today, formatTimeWithSeconds);

  return (
    <>
      <Divider />
      <View
        accessible
        aria-label={`Last control: ${[title, detail, time].filter(Boolean).join(', ')}`}
        role="status"
        style={layoutStyles.row}
      >
        <Icon icon={MESSAGE_ICONS[tone]} tone={tone} size={16} />
        <View style={layoutStyles.fill}>
          <Text variant="caption" weight="medium">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="secondary" isTabular>
          {time}
        </Text>
      </View>
    </>
  );
}

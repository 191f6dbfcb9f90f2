import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/ui/Divider';
import { layoutStyles } from '@/ui/layoutStyles';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { rowStyles } from './rowStyles';

const ROW_COUNT = 5;

export function RowSkeletons(): ReactElement {
  return (
    <View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={rowStyles.row}>
            <View style={[rowStyles.titleLine, layoutStyles.spreadRow]}>
              <TextSkeleton variant="heading" width={56} />
              <TextSkeleton variant="heading" width={80} />
            </View>
            <View style={layoutStyles.spreadRow}>
              <TextSkeleton variant="caption" width={140} />
              <TextSkeleton variant="caption" width={48} />
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

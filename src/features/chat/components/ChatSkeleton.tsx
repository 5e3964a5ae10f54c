import type { ReactElement } from 'react';
import { Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { RADIUS } from '../../../theme';

const BUBBLE_WIDTHS = ['62%', '48%', '74%', '36%'] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={44} radius={RADIUS.sheet} />
        </Row>
      ))}
    </Skeleton>
  );
}

import { useLingui } from '@lingui/react/macro';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef } from 'react';
import type { Svg } from 'react-native-svg';
import type { QueryState } from '../../data/react';
import { Button, type ButtonProps } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import { StackScreen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/States';
import { CardPreview } from './CardPreview';
import type { Card } from './page';

interface Props {
  title: string;
  card: Card;
  above?: ReactNode;
  below?: ReactNode;
  otherAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function CardPage({ title, card, above, below, otherAction }: Props) {
  const { t } = useLingui();
  const { sharer } = usePorts();
  const drawing = useRef<Svg>(null);
  const share = () => drawing.current && sharer.shareDrawing(drawing.current, card.image);
  return (
    <StackScreen
      title={title}
      footer={
        <>
          <Button label={t`Share`} icon={Share2} onPress={share} />
          {otherAction && <Button kind="quiet" {...otherAction} />}
        </>
      }
    >
      {above}
      <CardPreview ref={drawing} card={card} />
      {below}
    </StackScreen>
  );
}

/** Stands in for a CardPage until all of its queries are ready. */
export function PendingPage({ title, queries }: { title: string; queries: QueryState<unknown>[] }) {
  const failed = queries.filter((query) => query.status === 'error');
  return (
    <StackScreen title={title}>
      {failed.length > 0 ? (
        <ErrorState onRetry={() => failed.forEach(({ retry }) => retry())} />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}

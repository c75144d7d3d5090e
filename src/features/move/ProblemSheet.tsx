import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { MAX_MOVE_MEGABYTES as megabytes } from '../../rules/move/moveFile';
import type { MoveProblem } from '../../rules/move/parseMoveFile';
import { Ghost } from '../../ui/art/Ghost';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const causes = {
  notOurs: {
    title: msg`This is not a Toddler Touch Lock file`,
    remedy: msg`Look for the one whose name starts with “toddler-touch-lock”.`,
  },
  damaged: {
    title: msg`This file is damaged`,
    remedy: msg`It was cut short or changed on the way. Export it again on the old phone.`,
  },
  newer: {
    title: msg`This file is from a newer version`,
    remedy: msg`Update Toddler Touch Lock on this phone, then import it again.`,
  },
  tooLarge: {
    title: msg`This file is over ${megabytes} MB`,
    remedy: msg`That is more than can be imported. Check that you chose the right one.`,
  },
  encoding: {
    title: msg`This file was saved in another encoding`,
    remedy: msg`Save it as UTF-8, or export it again on the old phone.`,
  },
  unreadable: {
    title: msg`This file could not be opened`,
    remedy: msg`Download it to this phone first, then choose it again.`,
  },
};

interface Props {
  problem: MoveProblem;
  onRetry: () => Promise<void>;
  onClose: () => void;
}

export function ProblemSheet({ problem, onRetry, onClose }: Props) {
  const { t } = useLingui();
  const { title, remedy } = causes[problem.cause];
  const where = problem.cause === 'damaged' ? problem.where : null;
  return (
    <Sheet title={t(title)} onClose={onClose}>
      <View style={{ alignItems: 'center', gap: 4 }}>
        <Ghost pose="sorry" size={112} />
        <Text centred>{t(remedy)}</Text>
        {where !== null && (
          <Text variant="caption" centred>{t`The first fault is at ${where}.`}</Text>
        )}
        <Text variant="caption" centred>{t`Nothing on this phone has changed.`}</Text>
      </View>
      <Button label={t`Choose another file`} onPress={onRetry} />
    </Sheet>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useData } from '../../data/react';
import type { Child } from '../../rules/children';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row, SwitchRow } from '../../ui/Row';

interface Props {
  child: Child;
  /** One persisted setting, shared by all cards. */
  showFirstName: boolean;
  /** A row specific to this card, rendered first. */
  extraRow?: ReactNode;
}

export function CardOptions({ child, showFirstName, extraRow }: Props) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  return (
    <Card rows>
      {extraRow}
      <SwitchRow
        label={t`Show first name`}
        value={showFirstName}
        onChange={(value) => commands.changeSettings({ showFirstName: value })}
      />
      {showFirstName && child.isDefault && (
        <Row
          label={t`Add your child’s name`}
          detail={t`There is no name to show yet.`}
          onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
        />
      )}
    </Card>
  );
}

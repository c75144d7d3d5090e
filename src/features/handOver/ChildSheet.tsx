import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useData, useQuery } from '../../data/react';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { CheckRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Loaded } from '../../ui/States';

interface Props {
  onChosen: () => void;
  onClose: () => void;
}

export function ChildSheet({ onChosen, onClose }: Props) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const query = useQuery('children');

  function closeAndNavigate(screen: 'ChildEditor' | 'Premium') {
    onClose();
    navigation.navigate(screen);
  }

  function openChildEditor(childId: string) {
    onClose();
    navigation.navigate('ChildEditor', { childId });
  }

  return (
    <Sheet title={t`Who is watching?`} onClose={onClose}>
      <Loaded query={query}>
        {({ all, active, canAdd }) => (
          <>
            <Card rows role="radiogroup" aria-label={t`Children`}>
              {all.map(({ id, name, colour, locked }) => (
                <CheckRow
                  key={id}
                  role="radio"
                  label={name}
                  leading={<Avatar name={name} colour={colour} size={48} />}
                  premium={locked}
                  checked={id === active.id}
                  onPress={
                    locked
                      ? () => closeAndNavigate('Premium')
                      : () => commands.chooseChild(id).then(onChosen)
                  }
                />
              ))}
            </Card>
            {active.isDefault && (
              <Button
                label={t`Name your child`}
                icon={Pencil}
                onPress={() => openChildEditor(active.id)}
              />
            )}
            <Button
              label={t`Add child`}
              kind="secondary"
              icon={Plus}
              onPress={() => closeAndNavigate(canAdd ? 'ChildEditor' : 'Premium')}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

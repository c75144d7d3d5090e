import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import type { ChildView } from '../../data/queries/children';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { useAppNavigation } from '../../ui/routes';

interface Props {
  all: ChildView[];
  shown: ChildView;
  canAdd: boolean;
  onChange: (childId: string) => void;
}

export function ChildSelector({ all, shown, canAdd, onChange }: Props) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { name } = shown;
  return (
    <View style={styles.selector}>
      <Chips
        label={t`Child`}
        choices={all.map((child) => ({
          value: child.id,
          label: child.name,
          leading: <Avatar name={child.name} colour={child.colour} size={28} />,
        }))}
        value={shown.id}
        onChange={onChange}
      />
      <View style={styles.actions}>
        <Button
          label={t`Edit child`}
          kind="quiet"
          icon={Pencil}
          onPress={() => navigation.navigate('ChildEditor', { childId: shown.id })}
        />
        <Button
          label={t`Add child`}
          kind="quiet"
          icon={Plus}
          onPress={() => navigation.navigate(canAdd ? 'ChildEditor' : 'Premium')}
        />
      </View>
      {shown.locked && (
        <Banner
          icon={Star}
          title={t`This history is kept for you`}
          message={t`Handing the phone to ${name} needs Premium.`}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
});

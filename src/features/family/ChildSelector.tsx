import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildView } from '../../data/queries/children';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { useAppNavigation } from '../../ui/routes';

interface Props {
  all: ChildView[];
  selectedChild: ChildView;
  canAdd: boolean;
  onChange: (childId: string) => void;
}

export function ChildSelector({ all, selectedChild, canAdd, onChange }: Props) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { name } = selectedChild;

  // `all` is in creation order, so a child saved in the editor appears at this index.
  const newChildIndex = useRef<number | null>(null);
  useEffect(() => {
    const newChild = newChildIndex.current === null ? undefined : all[newChildIndex.current];
    if (!newChild) return;
    newChildIndex.current = null;
    onChange(newChild.id);
  }, [all, onChange]);

  function addChild() {
    newChildIndex.current = all.length;
    navigation.navigate(canAdd ? 'ChildEditor' : 'Premium');
  }

  return (
    <View style={styles.selector}>
      <Chips
        label={t`Child`}
        choices={all.map((child) => ({
          value: child.id,
          label: child.name,
          leading: <Avatar name={child.name} colour={child.colour} size={28} />,
        }))}
        value={selectedChild.id}
        onChange={onChange}
      />
      <View style={styles.actions}>
        <Button
          label={t`Edit child`}
          kind="quiet"
          icon={Pencil}
          onPress={() => navigation.navigate('ChildEditor', { childId: selectedChild.id })}
        />
        <Button label={t`Add child`} kind="quiet" icon={Plus} onPress={addChild} />
      </View>
      {selectedChild.locked && (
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

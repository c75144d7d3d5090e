import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { useRoute } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { MomentView } from '../../data/queries/moments';
import { useData, useQuery } from '../../data/react';
import { momentSchema, plainLock, type MomentDraft } from '../../rules/moments';
import { Banner } from '../../ui/Banner';
import { EditorScreen } from '../../ui/EditorScreen';
import { useAppNavigation, type ScreenProps } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { LockFields } from './LockFields';
import { NameAndEmoji } from './NameAndEmoji';
import { PresetIntro } from './PresetIntro';
import { TargetAppField } from './TargetAppField';

const newMoment: MomentDraft = { ...plainLock, name: '', emoji: '⭐', timerMinutes: 15 };

const useParams = () => useRoute<ScreenProps<'MomentEditor'>['route']>().params ?? {};

export function MomentEditorScreen() {
  const { t } = useLingui();
  const { momentId } = useParams();
  const moments = useQuery('moments');
  const title = momentId ? t`Edit moment` : t`New moment`;

  return moments.value ? (
    <MomentForm title={title} stored={moments.value.all.find(({ id }) => id === momentId)} />
  ) : (
    <StackScreen title={title}>
      <Loaded query={moments}>{() => null}</Loaded>
    </StackScreen>
  );
}

function MomentForm({ title, stored }: { title: string; stored: MomentView | undefined }) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  // Deleting takes the stored moment away a little before this screen has gone.
  const [moment] = useState(stored);
  const form = useForm<MomentDraft>({
    resolver: valibotResolver(momentSchema),
    defaultValues: moment ?? newMoment,
  });
  const { control, setValue } = form;

  const { picked } = useParams();
  useEffect(() => {
    if (picked) setValue('targetPackage', picked.targetPackage, { shouldDirty: true });
  }, [picked, setValue]);

  const deletionOf = ({ id, name }: MomentView) => ({
    label: t`Delete this moment`,
    question: t`Delete ${name}?`,
    consequence: t`Its past hand-overs stay in Family.`,
    onDelete: () => commands.deleteMoment(id),
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={(draft) =>
        moment ? commands.updateMoment(moment.id, draft) : commands.addMoment(draft)
      }
      deletion={moment?.preset === false ? deletionOf(moment) : undefined}
    >
      {stored?.locked && (
        <Banner
          icon={Star}
          title={t`This moment is kept for you`}
          message={t`Starting or changing it needs Premium.`}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
      {moment?.preset ? (
        <PresetIntro moment={moment} />
      ) : (
        <>
          <NameAndEmoji control={control} />
          <LockFields control={control} />
        </>
      )}
      <TargetAppField control={control} />
    </EditorScreen>
  );
}

import { businessFields } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { BusinessDetails } from '@/components/business/BusinessDetails';
import { BusinessFields } from '@/components/business/BusinessFields';
import { DeleteBusiness } from '@/components/business/DeleteBusiness';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { useDialogs } from '@/components/kit/useDialogs';
import { useBusiness } from '@/hooks/useBusiness';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Business profile';

function ProfileForm({ draft }: { draft: Draft<'businesses'> }) {
  const navigation = useNavigation();
  const { notify } = useDialogs();
  const form = useZodForm(businessFields, draft.initial);
  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSubmit={async (values) => {
        const { queued } = await draft.save(values);
        if (!queued) notify('Profile saved');
        navigation.goBack();
      }}
    >
      {draft.refusal && <Notice kind="error" title="Not saved" message={draft.refusal.message} />}
      <BusinessFields form={form} />
      <DeleteBusiness />
    </FormScreen>
  );
}

export function BusinessProfileScreen({ route }: PageProps<'BusinessProfile'>) {
  const business = useBusiness();
  const { isOwner } = useSession();
  const draft = useDraft('businesses', { id: business.id, unsavedId: route.params?.unsavedId });

  if (!isOwner) {
    return (
      <Page title={TITLE} onRefresh={draft.refresh}>
        <Notice message="Only the owner can change these details." />
        <BusinessDetails business={business} />
      </Page>
    );
  }
  return draft.ready ? (
    <ProfileForm draft={draft} />
  ) : (
    <PendingPage title={TITLE} error={draft.error} onRetry={draft.refresh} />
  );
}

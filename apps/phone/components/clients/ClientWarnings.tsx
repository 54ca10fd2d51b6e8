import { StackActions, useNavigation } from '@react-navigation/native';
import { useClientWarnings } from '@/hooks/useClientWarnings';
import { Notice } from '../kit/Notice';

interface Props {
  clientId: string | undefined;
  /** The end of the rental being booked or started. */
  end?: string;
}

/** A notice for each reason to think twice before handing over the keys. */
export function ClientWarnings({ clientId, end }: Props) {
  const navigation = useNavigation();
  const warnings = useClientWarnings(clientId, end);

  return warnings.map(({ kind, title, message, needsConfirmation, clientId: markedId }) => {
    const openMarked = markedId && {
      label: 'Open that client',
      onPress: () => navigation.dispatch(StackActions.push('Client', { id: markedId })),
    };
    const editLicence = !needsConfirmation && {
      label: kind === 'licenceMissing' ? 'Add licence' : 'Update licence',
      onPress: () => navigation.navigate('ClientForm', { id: clientId }),
    };
    return (
      <Notice
        key={`${kind} ${markedId}`}
        kind={needsConfirmation ? 'error' : 'warning'}
        icon={needsConfirmation ? 'ban' : 'card-outline'}
        title={title}
        message={message}
        action={openMarked || editLicence || undefined}
      />
    );
  });
}

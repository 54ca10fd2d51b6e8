import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import type { PageProps } from '@/navigation/routes';

export function SignUpScreen({ route: { params } }: PageProps<'SignUp'>) {
  const lead = params?.inviteCode
    ? 'Choose a password to join your team.'
    : 'Your fleet, clients and invoices in one place.';
  return (
    <AuthFrame title="New account" lead={lead}>
      <CredentialsForm
        key={JSON.stringify(params)}
        purpose="signUp"
        email={params?.email}
        inviteCode={params?.inviteCode}
      />
    </AuthFrame>
  );
}

import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Notice } from '@/components/kit/Notice';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/navigation/routes';

export function SignInScreen({ route: { params } }: PageProps<'SignIn'>) {
  const { expired } = useSession();
  return (
    <AuthFrame title="Fleet Manager" lead="Sign in to run your rentals.">
      {expired && (
        <Notice
          kind="warning"
          message="Your session has ended. Sign in again to carry on; unsent work is kept."
        />
      )}
      <CredentialsForm
        key={JSON.stringify(params)}
        purpose="signIn"
        email={params?.email}
        inviteCode={params?.inviteCode}
      />
    </AuthFrame>
  );
}

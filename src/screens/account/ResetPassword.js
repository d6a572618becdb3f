import {useState} from 'react';

import {ResetConfirmationForm} from '../../components/account/reset_confirmation_form';
import {ResetRequestForm} from '../../components/account/reset_request_form';

export function ResetPasswordScreen({route}) {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [hasCode, setHasCode] = useState(false);

  function showConfirmation(values) {
    setEmail(values.email);
    setHasCode(true);
  }

  if (hasCode) {
    return (
      <ResetConfirmationForm
        email={email}
        onChangeEmail={() => setHasCode(false)}
      />
    );
  }
  return <ResetRequestForm email={email} onContinue={showConfirmation} />;
}

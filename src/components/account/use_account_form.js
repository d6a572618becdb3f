import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

/**
 * A form validated by `schema`. `sendRequest` and `onSuccess` receive the parsed
 * values; `sendRequest` resolves to `{error}`.
 */
export function useAccountForm({
  schema,
  defaultValues,
  sendRequest,
  onSuccess,
}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const [requestError, setRequestError] = useState(null);
  const {isSubmitting} = form.formState;

  async function submitValues(values) {
    // The keyboard can cover the busy button and the error banner.
    Keyboard.dismiss();
    const {error} = await sendRequest(values);
    if (!error) {
      onSuccess(values);
    } else if (error.field in defaultValues) {
      form.setError(error.field, {type: error.code}, {shouldFocus: true});
    } else {
      setRequestError(error);
    }
  }

  async function submitForm() {
    if (isSubmitting) {
      return;
    }
    setRequestError(null);
    await form.handleSubmit(submitValues)();
  }

  return {...form, isSubmitting, requestError, setRequestError, submitForm};
}

import { findProblems, hasProblems } from '@storage/rules';
import { useForm as useHookForm, useWatch } from 'react-hook-form';

/**
 * A form over a table of checks from the rules. A field's problem shows once the user has left it
 * or tried to send, and the server's refusals land beside their fields.
 */
export function useForm(checks, defaultValues) {
  const { control, formState, handleSubmit, getValues, setValue, setError, clearErrors, reset } =
    useHookForm({
      defaultValues,
      resolver: (values) => ({ values, errors: findProblems(checks, values) }),
    });
  const { errors, touchedFields, isDirty, isSubmitted } = formState;
  const values = useWatch({ control });

  function set(name, value) {
    clearErrors('root');
    const shouldValidate = isSubmitted || touchedFields[name];
    setValue(name, value, { shouldDirty: true, shouldValidate });
  }

  const textProps = (name) => ({
    value: values[name],
    error: errors[name],
    onChangeText: (text) => set(name, text),
    onBlur: () =>
      values[name] && setValue(name, values[name], { shouldTouch: true, shouldValidate: true }),
  });

  function showRefusal({ fields = {}, message }) {
    const refused = Object.keys(fields).filter((name) => name in values);
    for (const name of refused) setError(name, fields[name]);
    if (refused.length === 0) setError('root', { message });
  }

  return {
    values,
    latest: getValues,
    set,
    textProps,
    submit: (send) => handleSubmit((checked) => send(checked).catch(showRefusal))(),
    forgetErrors: () => reset(undefined, { keepValues: true }),
    isValid: !hasProblems(findProblems(checks, values)),
    isChanged: isDirty,
    failure: errors.root,
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { DISCARD_QUESTION } from '../discard-question';
import { Footer } from '../Footer';
import { Page } from '../Page';
import type { PageHeaderProps } from '../PageHeader';
import { useDialogs } from '../useDialogs';
import { FormError } from './FormError';
import { useSubmit, type Form } from './useSubmit';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../keyboard';

interface Props<Input extends FieldValues, Output> extends PageHeaderProps {
  form: Form<Input, Output>;
  /** Saves, and then leaves the screen itself. What it throws is shown in the form. */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  /** Above the button, such as a live total. */
  summary?: ReactNode;
  /** Whether there is unsaved work outside the form's fields. */
  dirty?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, onSubmit, submitLabel = 'Save', summary, dirty = false, children, ...header } = props;
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [barHeight, setBarHeight] = useState(0);
  const saving = useRef(false);

  const submit = useSubmit(form, async (values) => {
    saving.current = true;
    try {
      await onSubmit(values);
    } finally {
      saving.current = false;
    }
  });

  usePreventRemove(isDirty || dirty, async ({ data }) => {
    const mayLeave = saving.current || (await confirm(DISCARD_QUESTION));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (
    <Page {...header} scroll={false}>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + 32}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-4 px-gutter pb-8 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <Footer>
          <FormError control={form.control} />
          {summary}
          <Button label={submitLabel} icon="checkmark" busy={isSubmitting} onPress={submit} />
        </Footer>
      </KeyboardStickyView>
    </Page>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { FieldFrame } from '../../components/Field';
import {
  EMAIL_KEYBOARD,
  FormField,
  NAME_KEYBOARD,
} from '../../components/FormField';
import type { Glyph } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import {
  detailsSchema,
  type Details,
  type TypedDetails,
} from '../../domain/inputs';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { StagePicker } from './StagePicker';

/** Each name field, and the field that the keyboard's Next goes to. */
const NAME_FIELDS = [
  ['company', 'roleTitle'],
  ['roleTitle', 'interviewerName'],
  ['interviewerName', 'interviewerEmail'],
] as const;

interface Props<Saved> {
  title: string;
  initial: TypedDetails;
  action: { label: string; glyph?: Glyph };
  save(details: Details): Promise<Saved>;
  onSaved(saved: Saved): void;
}

export function DetailsForm<Saved>({
  title,
  initial,
  action,
  save,
  onSaved,
}: Props<Saved>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useServices().device;
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: initial,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const submit = useAction(
    handleSubmit(async details => {
      const saved = await save(details);
      guard.allow();
      onSaved(saved);
    }),
  );

  return (
    <Screen
      bar={{ title, onBack: navigation.goBack }}
      footer={
        <>
          <Notice tone="danger" text={submit.problem} />
          <Button {...action} busy={submit.busy} onPress={submit.run} />
        </>
      }
    >
      {NAME_FIELDS.map(([name, next]) => (
        <FormField
          key={name}
          {...NAME_KEYBOARD}
          control={control}
          name={name}
          label={t(`details.${name}`)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(next)}
        />
      ))}
      <FormField
        {...EMAIL_KEYBOARD}
        control={control}
        name="interviewerEmail"
        label={t('details.interviewerEmail')}
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="interviewDate"
        render={({ field: { value, onChange }, fieldState }) => (
          <FieldFrame
            label={t('details.interviewDate')}
            error={fieldState.error && t('input.notADate')}
          >
            <DatePicker
              label={t('details.interviewDate')}
              value={value}
              onChange={onChange}
            />
          </FieldFrame>
        )}
      />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <StagePicker value={field.value} onChange={field.onChange} />
        )}
      />
      {guard.isAsking && (
        <Confirm
          title={t('details.leaveTitle')}
          body={t('details.leaveBody')}
          confirmLabel={t('discard')}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}

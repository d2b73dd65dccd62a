import { Trip } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirm,
  FormAmountField,
  FormTextField,
  RowGroup,
  Screen,
  SettingsRow,
  useCommit,
  useDiscardGuard,
  useEntityForm,
  useField,
} from '@/components';
import { useHomeCurrency, useNewRow, useRemove, useSave } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { CurrencyField } from '../CurrencyField';
import { type TravelScreenProps, useTravelNavigation } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { useTrip } from '../trip-data';
import { TripGone } from '../TripGone';
import { OtherCurrencies } from './OtherCurrencies';
import { PastCost } from './PastCost';
import { TripDates } from './TripDates';

/** Deleting a trip detaches its entries for good, and undoing a new trip would delete it. So neither offers Undo. */
const withoutUndo = (write: () => Promise<unknown>) => async () => void (await write());

function TripForm({ initial }: { initial: Partial<Trip> & Pick<Trip, 'id' | 'home_currency'> }) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  const save = useSave();
  const remove = useRemove();
  const commit = useCommit();
  const trip = useTrip(initial.id);
  const { control, handleSubmit, formState, opened } = useEntityForm(Trip, initial);
  const currency = useField({ control, name: 'local_currency' });
  const hasCurrencies = useServerSupports('trip.other_currencies');
  const outside = useField({ control, name: 'outside_budgets' });
  const hasOutside = useServerSupports('trip.outside_budgets');
  const leave = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    const write = () => save([{ entity: 'trip', row: values, opened }]);
    if (!(await commit(trip ? write : withoutUndo(write)))) return;
    leave();
    if (!initial.name) navigation.navigate('Trip', { id: values.id });
  });

  async function deleteTrip(row: Trip) {
    const sure = await confirm({
      title: t('travel.form.deleteTitle', { name: row.name }),
      message: t('travel.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    const write = withoutUndo(() => remove([{ entity: 'trip', row }]));
    if (!sure || !(await commit(write, t('travel.form.deleted')))) return;
    leave();
    navigation.popTo('Trips');
  }

  return (
    <Screen
      header={<TravelHeader title={t(initial.name ? 'travel.form.editTitle' : 'travel.list.new')} />}
      footer={<Button label={t('common.save')} testID="trip-save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('travel.form.namePlaceholder')}
        testID="trip-name"
      />
      <TripDates control={control} />
      <CurrencyField
        label={t('travel.form.currency')}
        value={currency.value || undefined}
        error={currency.error && t('errors.currency_unsupported')}
        onPick={currency.onChange}
      />
      {hasCurrencies && <OtherCurrencies control={control} local={currency.value} />}
      <FormAmountField
        control={control}
        name="budget"
        kind="budget"
        whenEmpty={null}
        currency={initial.home_currency}
        label={t('travel.form.budget')}
        hint={t('travel.form.budgetHint')}
        testID="trip-budget"
      />
      <PastCost control={control} />
      {hasOutside && (
        <RowGroup>
          <SettingsRow
            label={t('travel.outsideBudgets.label')}
            detail={t('travel.outsideBudgets.about')}
            checked={outside.value}
            testID="trip-outside-budgets"
            onPress={() => outside.onChange(!outside.value)}
          />
        </RowGroup>
      )}
      {trip && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('travel.form.delete')}
          testID="trip-delete"
          onPress={() => deleteTrip(trip)}
          className="mt-4"
        />
      )}
    </Screen>
  );
}

export function TripFormScreen({ route: { params } }: TravelScreenProps<'TripForm'>) {
  const home = useHomeCurrency();
  const newRow = useNewRow();
  const trip = useTrip(params?.id);
  const [initial] = useState(() => (params?.id ? trip : { ...newRow(), home_currency: home }));
  return initial ? <TripForm initial={initial} /> : <TripGone />;
}

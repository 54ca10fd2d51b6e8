import type { InvoiceSummary } from '@fleet/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ExportReport } from '@/components/finance/ExportReport';
import { FinanceNotices } from '@/components/finance/FinanceNotices';
import { FinanceTiles } from '@/components/finance/FinanceTiles';
import { InvoicesLink } from '@/components/finance/InvoicesLink';
import { MonthPicker } from '@/components/finance/MonthPicker';
import { PlatformAmounts } from '@/components/finance/PlatformAmounts';
import { RevenueChart } from '@/components/finance/RevenueChart';
import { VehicleRevenueRow } from '@/components/finance/VehicleRevenueRow';
import { List } from '@/components/kit/List';
import { Screen } from '@/components/kit/Screen';
import { Section } from '@/components/kit/Section';
import { useFinance } from '@/hooks/useFinance';
import { useResource } from '@/hooks/useResource';
import { useToday } from '@/hooks/useToday';

export function FinanceScreen() {
  const thisMonth = useToday().slice(0, 7);
  const [chosen, setChosen] = useState<string>();
  const month = chosen ?? thisMonth;
  const { data: finance, loading, error, refresh } = useFinance(month);
  const invoices = useResource<InvoiceSummary>('/invoices/summary');
  const invoicesLink = <InvoicesLink unpaid={invoices.data?.issued} />;
  const isOtherMonth = finance !== undefined && finance.month !== month;

  const figures = finance && (
    <>
      <FinanceNotices finance={finance} outdated={error !== null} />
      <FinanceTiles finance={finance} />
      <PlatformAmounts amounts={finance.platformAmounts} />
      <ExportReport month={month} />
      {invoicesLink}
      <RevenueChart finance={finance} />
      <Section icon="car-sport-outline" title="By vehicle" />
    </>
  );

  return (
    <Screen scroll={false}>
      <View className="px-gutter pb-2 pt-1">
        <MonthPicker month={month} thisMonth={thisMonth} onChange={setChosen} />
      </View>
      <View aria-busy={isOtherMonth} className={`flex-1 ${isOtherMonth ? 'opacity-30' : 'opacity-100'}`}>
        <List
          items={finance?.vehicles ?? []}
          keyOf={({ vehicleId }) => vehicleId}
          renderItem={(row) => <VehicleRevenueRow row={row} />}
          header={figures}
          footer={!finance && !loading && invoicesLink}
          loading={loading}
          error={finance ? null : error}
          onRefresh={() => Promise.all([refresh(), invoices.refresh()])}
          empty={{
            icon: 'car-sport-outline',
            title: 'No vehicles yet',
            message: 'Add one in the Vehicles tab, and what it earns will show here.',
          }}
        />
      </View>
    </Screen>
  );
}

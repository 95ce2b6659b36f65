import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {formatMoney} from '@/shared/lib/money';

const COUNT_NAMES = [
  'bookedCount',
  'handedOffCount',
  'receivedCount',
  'collectedCount',
  'cancelledCount',
  'returnedCount',
] as const;

export interface SummarySection {
  title: string;
  lines: {label: string; value: string; isTotal?: boolean}[];
}

/** The screen and the shared text are both made from these sections. */
export function buildSummarySections(
  summary: Schemas['DaySummary'],
): Record<'cash' | 'earnings' | 'parcels', SummarySection> {
  const t = i18n.getFixedT(null, null, 'daySummary');
  return {
    cash: {
      title: t('cash'),
      lines: [
        ...summary.payments.map(payment => ({
          label: t('operatorSends', {
            name: payment.operatorName,
            count: payment.parcelCount,
          }),
          value: formatMoney(payment.amount),
        })),
        {label: t('refunds'), value: formatMoney(-summary.refundedAmount)},
        {
          label: t('total'),
          value: formatMoney(summary.netPaymentAmount),
          isTotal: true,
        },
      ],
    },
    earnings: {
      title: t('earnings'),
      lines: [
        {label: t('commission'), value: formatMoney(summary.sendCommission)},
        {label: t('fees'), value: formatMoney(summary.receiveFees)},
      ],
    },
    parcels: {
      title: t('parcels'),
      lines: COUNT_NAMES.map(name => ({
        label: t(`count.${name}`),
        value: String(summary[name]),
      })),
    },
  };
}

export function formatSummaryText(
  heading: string,
  summary: Schemas['DaySummary'],
): string {
  const paragraphs = Object.values(buildSummarySections(summary)).map(
    ({title, lines}) =>
      [title, ...lines.map(({label, value}) => `${label}: ${value}`)].join(
        '\n',
      ),
  );
  return [heading, ...paragraphs].join('\n\n');
}

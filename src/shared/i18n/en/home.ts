export const home = {
  title: 'Home',
  pending: '{{amount}} pending',
  orders: 'Orders',
  cachedOrders: 'Showing orders from {{time}}',
  tab: {
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  during: {
    day: 'today',
    week: 'in the last 7 days',
    month: 'in the last 30 days',
    year: 'in the last year',
  },
  emptyTitle: {
    in_progress: 'No orders in progress {{during}}',
    completed: 'No completed orders {{during}}',
    cancelled: 'No cancelled orders {{during}}',
  },
  emptyMessage: {
    in_progress: 'Tap Send or Receive to log a parcel.',
    completed: 'Delivered and collected parcels show here.',
    cancelled: 'Cancelled and returned parcels show here.',
  },
  search: {
    title: 'Search',
    label: 'Search orders',
    hint: 'Tracking code, phone number or recipient’s first name',
    promptTitle: 'Find any order',
    promptMessage: 'The search covers every parcel your station has handled.',
  },
} as const;

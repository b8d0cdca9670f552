const en = {
  dates: 'Dates',
  period: {
    any: 'Any date',
    today: 'Today',
    last7Days: 'Last 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last12Months: 'Last 12 months',
    custom: 'Choose dates',
  },
  from: 'From',
  to: 'To',
  apply: 'Apply dates',
  method: 'Method',
  methods: { all: 'All methods', qris: 'QRIS', cash: 'Cash' },
  type: 'Type',
  allTypes: 'All types',
};

const id: typeof en = {
  dates: 'Tanggal',
  period: {
    any: 'Semua tanggal',
    today: 'Hari ini',
    last7Days: '7 hari terakhir',
    thisMonth: 'Bulan ini',
    lastMonth: 'Bulan lalu',
    last12Months: '12 bulan terakhir',
    custom: 'Pilih tanggal',
  },
  from: 'Dari',
  to: 'Sampai',
  apply: 'Terapkan',
  method: 'Metode',
  methods: { all: 'Semua metode', qris: 'QRIS', cash: 'Tunai' },
  type: 'Jenis',
  allTypes: 'Semua jenis',
};

export const filters = { en, id };

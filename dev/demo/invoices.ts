import type { Invoice, InvoiceFields } from '@qris/core/api/invoices';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { codeForPayer } from '../../server/src/features/invoices/codeForPayer';
import { createInvoice } from '../../server/src/features/invoices/createInvoice';
import { readInvoice } from '../../server/src/features/invoices/invoices';
import { chooseId } from './chance';
import { payOrder } from './customers';
import { morningOf, servicesAt, type Demo } from './Demo';
import { demoOwner } from './owner';

/** Days count from the shop's opening. The history ends on day 35. */
type Story = Partial<InvoiceFields> &
  Pick<InvoiceFields, 'title' | 'lines'> & { madeOn: number; dueOn?: number; paidOn?: number[] };

const STORIES: Story[] = [
  {
    title: 'Nasi kotak rapat warga',
    customerName: 'Pengurus RW 05',
    lines: [{ desc: 'Nasi kotak ayam bakar', qty: 30, price: 25_000 }],
    madeOn: 3,
    dueOn: 10,
    paidOn: [5],
  },
  {
    title: 'Katering makan siang',
    customerName: 'Bengkel Sebelah',
    type: 'reusable',
    recurrence: 'weekly',
    lines: [{ desc: 'Makan siang, Senin sampai Jumat', qty: 20, price: 18_000 }],
    madeOn: 6,
    dueOn: 11,
    paidOn: [10, 18, 26],
  },
  {
    title: 'Snack arisan',
    customerName: 'Arisan Blok C',
    lines: [{ desc: 'Kotak snack', qty: 25, price: 10_000 }],
    madeOn: 20,
    dueOn: 27,
  },
  {
    title: 'Pre-order sambal botol',
    type: 'reusable',
    maxUses: 20,
    lines: [{ desc: 'Sambal terasi 200 g', qty: 1, price: 35_000 }],
    madeOn: 29,
    paidOn: [30, 31, 33],
  },
  {
    title: 'Tumpeng syukuran',
    customerName: 'Panitia Syukuran',
    lines: [
      { desc: 'Tumpeng untuk 20 orang', qty: 1, price: 650_000 },
      { desc: 'Es teh manis', qty: 20, price: 5_000 },
      { desc: 'Ongkos kirim', qty: 1, price: 25_000 },
    ],
    madeOn: 33,
    dueOn: 42,
  },
  {
    title: 'Nasi kotak kerja bakti',
    status: 'draft',
    lines: [{ desc: 'Nasi kotak', qty: 40, price: 20_000 }],
    madeOn: 34,
  },
];

/** Invoices that are paid, behind, expired, partly used up, open and still a draft. */
export async function seedInvoices(demo: Demo): Promise<void> {
  const owner = await demoOwner(demo.services.db);
  for (const { madeOn, dueOn, paidOn = [], ...fields } of STORIES) {
    const invoice = await createInvoice(servicesAt(demo.services, morningOf(demo, madeOn)), owner, {
      id: chooseId(`invoice ${fields.title}`),
      status: 'open',
      type: 'one_time',
      recurrence: 'none',
      dueDate: dueOn === undefined ? null : jakartaDay(morningOf(demo, dueOn)),
      ...fields,
    });
    for (const day of paidOn) await payInvoice(demo, invoice, day);
  }
}

async function payInvoice(demo: Demo, invoice: Invoice, day: number): Promise<void> {
  const visit = { name: `payment of ${invoice.title} on day ${day}`, time: morningOf(demo, day) };
  const { linkToken } = await readInvoice(demo.services.db, invoice.id);
  const order = await codeForPayer(servicesAt(demo.services, visit.time), linkToken, chooseId(visit.name));
  await payOrder(demo, visit, order.id);
}

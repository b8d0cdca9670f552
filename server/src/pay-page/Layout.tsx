import { formatDay } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement, ReactNode } from 'react';
import { Document } from '../web/Document';
import { inLanguage, useReader } from './reader';
import type { Link } from './readLink';
import { texts } from './text';

const SERVICE_NAME = 'QRIS Merchant';

type Props = { link?: Link; head?: ReactNode; children: ReactNode };

export function Layout({ link, head, children }: Props): ReactElement {
  const { language } = useReader();
  const otherLanguage = language === 'id' ? 'en' : 'id';
  const title = link ? `${link.invoice.title} · ${link.shop.name}` : SERVICE_NAME;
  return (
    <Document
      title={title}
      stylesheet="pay.css"
      language={language}
      head={
        <>
          {link && <ChatPreview link={link} />}
          {head}
        </>
      }
    >
      <header>
        <div>
          <p className="figure">{link?.shop.name ?? SERVICE_NAME}</p>
          {link && <p>{link.shop.city}</p>}
        </div>
        <a href={inLanguage('', otherLanguage)} lang={otherLanguage}>
          {texts[otherLanguage].languageName}
        </a>
      </header>
      <main>{children}</main>
    </Document>
  );
}

/** What WhatsApp and its kind show for the link. They keep it for long, so it says nothing of the status. */
function ChatPreview({ link: { shop, invoice } }: { link: Link }): ReactElement {
  const { language, text } = useReader();
  const fixedDueDate = invoice.recurrence === 'none' ? invoice.dueDate : null;
  const due = fixedDueDate && `${text.due} ${formatDay(fixedDueDate, language)}.`;
  const description = [text.invoiceFrom(invoice.number, shop.name), due, text.anyApp].filter(Boolean).join(' ');
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={shop.name} />
      <meta property="og:title" content={`${formatRupiah(invoice.total)} · ${invoice.title}`} />
      <meta property="og:description" content={description} />
      {invoice.link && <meta property="og:url" content={invoice.link} />}
      {invoice.link && <meta property="og:image" content={new URL('/assets/link-preview.png', invoice.link).href} />}
    </>
  );
}

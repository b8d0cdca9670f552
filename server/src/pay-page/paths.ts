import { PAY_PATH } from '../features/invoices/invoices';

export function invoicePath(linkToken: string): string {
  return `${PAY_PATH}/${linkToken}`;
}

export function orderPath(linkToken: string, orderId: string): string {
  return `${invoicePath(linkToken)}/${orderId}`;
}

export function imagePath(linkToken: string, orderId: string): string {
  return `${orderPath(linkToken, orderId)}/qris.png`;
}

export function statePath(linkToken: string, orderId: string): string {
  return `${orderPath(linkToken, orderId)}/state`;
}

import { z } from 'zod';
import { timeSchema } from './fields';

/** Every way in which the server says no. The app translates by code. */
export const refusals = {
  invalid_request: { status: 400, message: 'The request is not valid' },
  too_large: { status: 413, message: 'The request is too large' },
  too_many_requests: { status: 429, message: 'Too many requests. Wait a moment and try again.' },
  not_found: { status: 404, message: 'Not found' },
  id_reused: { status: 409, message: 'This id was already used for something else' },
  /** Comes with the provider's own message, which is shown as it is. */
  provider_refused: { status: 422, message: 'The provider refused' },
  provider_unreachable: { status: 424, message: "The provider didn't answer. Try again." },

  signed_out: { status: 401, message: 'Sign in again' },
  forbidden: { status: 403, message: 'This account may not do that' },
  invalid_code: { status: 422, message: 'Invalid code' },
  code_expired: { status: 422, message: 'This code has expired. Ask for a new one.' },
  sign_in_locked: { status: 429, message: 'Too many wrong codes. Try again later.' },
  resend_too_soon: { status: 429, message: 'A code was just sent. Wait before asking for another.' },
  too_many_codes: { status: 429, message: 'Too many codes were sent to this number today' },
  code_not_sent: { status: 424, message: "The code couldn't be sent. Try again." },

  unknown_partner_program: { status: 422, message: 'No partner program has this code' },
  application_not_sent_back: { status: 409, message: 'An application can be changed only after it is sent back' },

  already_in_shop: { status: 409, message: 'This number already belongs to a shop' },
  already_staff: { status: 409, message: 'This number is already in your shop' },
  too_many_staff: { status: 422, message: 'A shop can have 100 cashiers and open invitations' },
  too_many_invitations: { status: 429, message: 'A shop can send 100 invitations a day' },
  invitation_closed: { status: 409, message: 'This invitation is no longer open' },

  total_too_large: { status: 422, message: 'The total has more than 13 digits' },
  discount_too_large: { status: 422, message: 'The discount is more than the subtotal' },
  tendered_too_low: { status: 422, message: 'The cash tendered is less than the total' },
  nothing_to_pay: { status: 422, message: 'A QRIS payment needs a total of at least Rp1' },
  unknown_cashier: { status: 422, message: 'This sale names a cashier who was never in this shop' },
  sale_already_paid: { status: 409, message: "An earlier charge of this cart was paid. Don't charge again." },

  invoice_not_draft: { status: 409, message: 'Only a draft can be edited or deleted' },
  invoice_not_open: { status: 409, message: 'This invoice is not open' },
  invoice_recurs: { status: 409, message: "A recurring invoice's due date moves only when it is paid" },
  due_date_past: { status: 422, message: 'The due date has passed' },

  /** Comes with `shortfall`. */
  insufficient_balance: { status: 422, message: 'The balance is too low' },
  money_held: { status: 403, message: 'No money can leave for 24 hours after a PIN reset' },

  pin_required: { status: 403, message: 'Enter the PIN again' },
  product_unavailable: { status: 409, message: 'This product is not available now' },
  invalid_customer_number: { status: 422, message: 'This is not a valid number for this product' },
  wrong_mobile_operator: { status: 422, message: "This product is for another operator's numbers" },
  cost_changed: { status: 409, message: 'The cost has changed. Check the new one.' },
  bill_not_looked_up: { status: 409, message: 'Look this bill up again' },
  bought_today: { status: 409, message: 'This product was already bought for this number today' },
  check_too_soon: { status: 429, message: 'The biller was just asked. Try again in a minute.' },

  account_already_added: { status: 409, message: 'This bank account has already been added' },
  too_many_accounts: { status: 422, message: 'A shop can have 20 bank accounts' },
  account_in_use: { status: 409, message: 'A withdrawal to this account is still under way' },
  account_not_verified: { status: 422, message: 'This bank account is not verified' },
  fee_changed: { status: 409, message: 'The withdrawal fee has changed' },

  already_refunded: { status: 409, message: 'This has been refunded, or is being refunded' },
  not_refundable: { status: 422, message: "This transaction can't be refunded" },

  shift_closed: { status: 409, message: 'This shift was already closed' },

  pin_not_set: { status: 409, message: 'Set a PIN first' },
  pin_already_set: { status: 409, message: 'This shop already has a PIN' },
  /** Comes with `triesLeft`. */
  wrong_pin: { status: 422, message: 'Wrong PIN' },
  pin_locked: { status: 429, message: 'Too many wrong PINs. Try again later.' },
  wrong_id_number: { status: 422, message: "This is not the owner's ID number. Ask for a new code, and try again." },
  pin_reset_locked: { status: 429, message: 'Too many wrong ID numbers. Try again later.' },

  payment_under_review: {
    status: 409,
    message: "The customer has paid, and we are checking the payment. Don't charge again.",
  },
  merchant_not_active: { status: 403, message: 'This shop is not active' },

  sku_taken: { status: 409, message: 'Another product has this SKU' },
  too_many_products: { status: 422, message: 'A shop can have 10,000 products' },

  unknown_soundbox: { status: 422, message: 'No soundbox has this serial' },
  soundbox_taken: { status: 409, message: 'This soundbox is linked to another shop' },
  soundbox_offline: { status: 409, message: 'This soundbox is offline' },
  too_many_soundboxes: { status: 422, message: 'A shop can have 20 soundboxes' },

  payment_already_used: { status: 409, message: 'This payment was for something else' },
  payment_too_small: { status: 422, message: "This payment doesn't cover the total" },
} as const;

export type RefusalCode = keyof typeof refusals;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.keys(refusals).includes(code);
}

export const refusalSchema = z.object({
  /** Text rather than an enum, so that an older app can still show a newer server's message. */
  code: z.string(),
  message: z.string(),
  /** When a lock or a wait ends. */
  retryAt: timeSchema.optional(),
  /** How many more wrong PINs bring the lock. */
  triesLeft: z.int().optional(),
  /** How much more the balance would need. */
  shortfall: z.int().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

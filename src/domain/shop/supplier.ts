import { z } from 'zod';
import { getPhoneUrl, getWebsiteUrl } from './supplier-links';

export const supplierInputSchema = z.object({
  name: z.string().trim().min(1, 'Give the supplier a name.'),
  goods: z.string().trim(),
  website: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || getWebsiteUrl(text) !== null,
      'That is not a web address. Type one like example.com.',
    ),
  phone: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || getPhoneUrl(text) !== null,
      'Type one phone number, in digits. Names and other numbers go in the note.',
    ),
  note: z.string().trim(),
});
export type SupplierInput = z.infer<typeof supplierInputSchema>;
export type Supplier = SupplierInput & { id: string };

export const EMPTY_SUPPLIER_INPUT: SupplierInput = {
  name: '',
  goods: '',
  website: '',
  phone: '',
  note: '',
};

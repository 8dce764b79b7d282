export { AdminTab as default } from '@/components/admin/AdminTab';

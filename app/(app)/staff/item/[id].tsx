export { StaffItemScreen as default } from "@/features/home/staff-screens";

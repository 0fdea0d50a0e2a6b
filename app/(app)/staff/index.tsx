export { StaffScreen as default } from "@/features/home/staff-screens";

export { requirePostgres as default } from "@/dev/postgres";

export { LinkedAreaScreen as default } from "@/features/home/linked-area-screen";

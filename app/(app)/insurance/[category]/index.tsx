export { CategoryScreen as default } from "@/features/insurance/category-screen";

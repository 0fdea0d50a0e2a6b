export { ProductsScreen as default } from "@/features/insurance/products-screen";

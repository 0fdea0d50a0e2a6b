export { SearchScreen as default } from "@/features/learn/search-screen";

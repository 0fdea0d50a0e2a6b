export { BookmarksScreen as default } from "@/features/learn/bookmarks-screen";

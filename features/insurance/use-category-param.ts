import { useLocalSearchParams } from "expo-router";
import { CATEGORIES, type Category } from "@/shared/insurance";

export function useCategoryParam(): Category | undefined {
  const params = useLocalSearchParams<{ category?: string }>();
  return CATEGORIES.find((category) => category === params.category);
}

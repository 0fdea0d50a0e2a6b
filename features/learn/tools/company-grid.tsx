import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui";

const MAX_ICON_SIZE = 40;
const ICON_SIZE_PER_GRID = 70;

interface CompanyGridProps {
  companyCount: number;
  remainingPercent: number;
}

/** One tile per company. The first has failed; the others are filled to `remainingPercent`. */
export function CompanyGrid({ companyCount, remainingPercent }: CompanyGridProps): ReactNode {
  // The grid is about twice as wide as it is high, so this keeps the tiles close to square.
  const rowCount = Math.round(Math.sqrt(companyCount / 2));
  const columnCount = Math.ceil(companyCount / rowCount);
  const iconSize = Math.min(MAX_ICON_SIZE, ICON_SIZE_PER_GRID / rowCount);
  return (
    <View aria-hidden className="-m-0.5 h-36">
      {Array.from({ length: companyCount }, (_, index) => (
        <View
          key={index}
          className="absolute p-0.5"
          style={{
            left: `${(100 * (index % columnCount)) / columnCount}%`,
            top: `${(100 * Math.floor(index / columnCount)) / rowCount}%`,
            width: `${100 / columnCount}%`,
            height: `${100 / rowCount}%`,
          }}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-lg bg-error">
            {index > 0 && (
              <View
                className="absolute bottom-0 w-full bg-primary"
                style={{ height: `${remainingPercent}%` }}
              />
            )}
            <Icon name={index === 0 ? "close" : "factory"} size={iconSize} color="on-primary" />
          </View>
        </View>
      ))}
    </View>
  );
}

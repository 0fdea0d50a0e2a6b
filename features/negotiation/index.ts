export { MarkSync } from "./marks";
export { TopTips } from "./tips/top-tips";

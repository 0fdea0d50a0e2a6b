import "./global.css";
import { registerRootComponent } from "expo";
import { WebRoot } from "./web/web-root";

registerRootComponent(WebRoot);

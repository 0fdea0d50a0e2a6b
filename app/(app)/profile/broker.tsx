export { BrokerScreen as default } from "@/features/privacy/broker-screen";

import { runExpo } from "./expo";

runExpo("start", "dev", "--web", "--localhost", "--port", process.env.WEB_PORT ?? "8081");

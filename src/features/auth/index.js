export { CodeForm } from "./components/CodeForm";
export { CurrentPasswordField, EmailField, NewPasswordField } from "./components/CredentialFields";
export { useSignOut } from "./hooks/useSignOut";
export { authRoutes } from "./routes";

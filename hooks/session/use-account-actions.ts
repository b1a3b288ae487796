import { useAppServices } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { paths } from "@/types/api-schema";
import type { JsonBody } from "@/types/entities";

type Request<Path extends keyof paths> = (body: JsonBody<Path, "post">) => Promise<void>;

interface AccountActions {
  signIn: Request<"/auth/session">;
  createAccount: Request<"/auth/register">;
  requestPasswordReset: Request<"/auth/password-reset">;
  resetPassword: Request<"/auth/password-reset/confirm">;
  changePassword: Request<"/me/password">;
  deleteAccount: Request<"/me/erasure">;
  requestDeletion: Request<"/auth/deletion-request">;
  createCompany: Request<"/companies">;
  joinCompany: Request<"/companies/join">;
}

/** The requests of the account screens. All of them need a connection. */
export function useAccountActions(): AccountActions {
  const { session } = useAppServices();
  const { api } = session;
  return {
    signIn: async (body) => session.start(await readData(api.POST("/auth/session", { body }))),
    createAccount: async (body) =>
      session.start(await readData(api.POST("/auth/register", { body }))),
    requestPasswordReset: async (body) => {
      await api.POST("/auth/password-reset", { body });
    },
    resetPassword: async (body) =>
      session.start(await readData(api.POST("/auth/password-reset/confirm", { body }))),
    changePassword: async (body) => {
      await api.POST("/me/password", { body });
    },
    deleteAccount: async (body) => {
      await api.POST("/me/erasure", { body });
      await session.signOut("member_erased");
    },
    requestDeletion: async (body) => {
      await api.POST("/auth/deletion-request", { body });
    },
    createCompany: async (body) => session.enter(await readData(api.POST("/companies", { body }))),
    joinCompany: async (body) =>
      session.enter(await readData(api.POST("/companies/join", { body }))),
  };
}

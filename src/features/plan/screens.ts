import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    PlanGuide: { fromStart: true } | undefined;
    PlanPrice: undefined;
    PlanLoan: undefined;
    PlanFill: undefined;
    EarlierPlan: { planId: string };
  }
}

export const planScreens: Screens = {
  PlanGuide: { load: () => import('./GuideScreen'), form: true },
  PlanPrice: { load: () => import('./PriceScreen'), form: true },
  PlanLoan: { load: () => import('./LoanScreen'), form: true },
  PlanFill: { load: () => import('./FillScreen'), form: true },
  EarlierPlan: { load: () => import('./EarlierPlanScreen') },
};

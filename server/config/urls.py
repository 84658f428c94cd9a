from django.urls import path

from accounts.views import RefreshView, SignInCodeView, SignInView, SignOutView
from billing.views import ClaimDeviceView, EntitlementView, PurchaseView
from businesses.views import BusinessView, PrivacyNoticeView
from common.views import HealthView
from members.views import ExpiryView, MemberListView, MemberView, RenewalView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("auth/sign-in", SignInView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("auth/sign-in-code", SignInCodeView.as_view()),
    path("business", BusinessView.as_view()),
    path("privacy-notices/<int:version>", PrivacyNoticeView.as_view()),
    path("entitlement", EntitlementView.as_view()),
    path("entitlement/claim-device", ClaimDeviceView.as_view()),
    path("entitlement/purchase", PurchaseView.as_view()),
    path("members", MemberListView.as_view()),
    path("members/<uuid:id>", MemberView.as_view()),
    path("members/<uuid:id>/renew", RenewalView.as_view()),
    path("expiry", ExpiryView.as_view()),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"

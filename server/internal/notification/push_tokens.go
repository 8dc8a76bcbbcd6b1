package notification

import (
	"context"

	"homespawn/internal/apierror"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/notification/notificationdb"
	"homespawn/internal/viewer"
)

var errPushUnavailable = apierror.NewRuleViolation("push_unavailable", "This community has not set up push notifications")

// GetPushRelayStatus tells the app whether to request a device token.
func (h *Handler) GetPushRelayStatus(context.Context, notificationapi.GetPushRelayStatusRequestObject) (notificationapi.GetPushRelayStatusResponseObject, error) {
	return notificationapi.GetPushRelayStatus200JSONResponse{IsConfigured: h.pushSender != nil}, nil
}

// RegisterPushToken sets the device token of the viewer's session.
func (h *Handler) RegisterPushToken(ctx context.Context, request notificationapi.RegisterPushTokenRequestObject) (notificationapi.RegisterPushTokenResponseObject, error) {
	if h.pushSender == nil {
		return nil, errPushUnavailable
	}
	err := notificationdb.New(h.pool).SavePushToken(ctx, notificationdb.SavePushTokenParams{
		SessionID: viewer.FromContext(ctx).SessionID, Platform: string(request.Body.Platform), DeviceToken: request.Body.DeviceToken,
	})
	return notificationapi.RegisterPushToken204Response{}, err
}

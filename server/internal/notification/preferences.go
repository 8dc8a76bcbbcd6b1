package notification

import (
	"context"

	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/notification/notificationdb"
	"homespawn/internal/slice"
	"homespawn/internal/viewer"
)

// GetNotificationPreferences returns the types that the viewer has turned off.
func (h *Handler) GetNotificationPreferences(ctx context.Context, _ notificationapi.GetNotificationPreferencesRequestObject) (notificationapi.GetNotificationPreferencesResponseObject, error) {
	names, err := notificationdb.New(h.pool).ListDisabledTypes(ctx, viewer.GetUserID(ctx))
	disabledTypes := slice.Map(names, func(name string) notificationapi.NotificationType { return notificationapi.NotificationType(name) })
	return notificationapi.GetNotificationPreferences200JSONResponse{DisabledTypes: disabledTypes}, err
}

// SetNotificationPreference turns one type on or off for the viewer.
func (h *Handler) SetNotificationPreference(ctx context.Context, request notificationapi.SetNotificationPreferenceRequestObject) (notificationapi.SetNotificationPreferenceResponseObject, error) {
	queries, response := notificationdb.New(h.pool), notificationapi.SetNotificationPreference204Response{}
	params := notificationdb.EnableTypeParams{UserID: viewer.GetUserID(ctx), Type: string(request.Body.Type)}
	if request.Body.IsEnabled {
		return response, queries.EnableType(ctx, params)
	}
	return response, queries.DisableType(ctx, notificationdb.DisableTypeParams(params))
}

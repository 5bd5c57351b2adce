package testserver

import (
	"net/http"

	"laydown/server/internal/api"
)

// FullAccount is a Pro user with one of everything that the server stores.
type FullAccount struct {
	*Client
	Receipt    string
	Lake       api.Lake
	Catch      api.Catch
	Plan       api.Plan
	PhotoKey   string
	OpenUpload Media
}

// CreateFullAccount returns once the catch has its weather, so no job changes the account later.
func (s *Server) CreateFullAccount() FullAccount {
	s.t.Helper()
	account := FullAccount{Client: s.CreateFreeUser(), Lake: NewLake(), Catch: NewCatch()}
	account.Receipt = s.UpgradeUser(account.Client)
	account.SaveRecords(account.Lake, account.Catch,
		api.ConfidenceBait{LureID: "spinnerbait", UpdatedAt: BaseTime},
		api.Preference{Key: api.PreferenceKeyActiveLakeID, Value: account.Lake.ID.String(), UpdatedAt: BaseTime})
	account.Plan = DecodeBody[api.Plan](account.SendJSON(http.MethodPost, "/plans", api.PlanRequest{LakeID: account.Lake.ID}), http.StatusOK)
	account.PhotoKey = account.UploadMedia(NewPhoto(account.Catch.ID)).RequireMediaKey()
	account.OpenUpload = NewClip(account.Catch.ID, 20_000)
	account.CreateUpload(account.OpenUpload).RequireStatus(http.StatusCreated)
	account.PutPart(account.OpenUpload, 1).RequireStatus(http.StatusNoContent)
	WaitUntil(s.t, "the catch has weather", func() bool { return account.PullCatch(account.Catch.ID).Weather != nil })
	return account
}

package auth_test

import (
	"errors"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
)

const email = "sam.taylor@example.com"

func requestCode(server *apptest.Server, address string) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/request", api.SignInRequest{Email: address})
}

func verifyCode(server *apptest.Server, address, code string) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/verify", api.SignInVerification{Email: &address, Code: &code})
}

func verifyLink(server *apptest.Server, linkToken string) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/verify", api.SignInVerification{Token: &linkToken})
}

func getLinkToken(t *testing.T, message mail.Message) string {
	t.Helper()
	link, err := url.Parse(message.Action.URL)
	require.NoError(t, err)
	return link.Query().Get("token")
}

func submitWrongCodes(t *testing.T, server *apptest.Server, attemptCount int) {
	t.Helper()
	for range attemptCount {
		apptest.RequireError(t, verifyCode(server, email, "wrong"), http.StatusBadRequest, api.ErrorCodeCodeInvalid)
	}
}

func TestFirstSignInCreatesUserAndOrganisation(t *testing.T) {
	server := apptest.NewServer(t)

	result := apptest.Decode[api.SignInResult](t, verifyCode(server, email, server.RequestSignIn(email).Code), http.StatusOK)

	assert.True(t, result.IsNewUser)
	client := apptest.Client{Server: server, Token: result.Token}
	me := client.GetMe()
	assert.Equal(t, result.User, me.User)
	require.Len(t, me.Memberships, 1)
	assert.Equal(t, "My organisation", me.Memberships[0].OrgName)
	assert.Equal(t, api.RoleOwner, me.Memberships[0].Role)
}

func TestLinkSignsExistingUserIn(t *testing.T) {
	server := apptest.NewServer(t)
	existing := server.SignIn(email)

	response := verifyLink(server, getLinkToken(t, server.RequestSignIn(email)))

	result := apptest.Decode[api.SignInResult](t, response, http.StatusOK)
	assert.False(t, result.IsNewUser)
	assert.Equal(t, existing.User.ID, result.User.ID)
}

func TestMailSubjectHoldsSixDigitCode(t *testing.T) {
	message := apptest.NewServer(t).RequestSignIn(email)

	assert.Regexp(t, `^\d{6}$`, message.Code)
	assert.Contains(t, message.Subject, message.Code)
}

func TestCaseAndSpacesAreIgnored(t *testing.T) {
	server := apptest.NewServer(t)
	apptest.RequireStatus(t, requestCode(server, "  Sam.Taylor@EXAMPLE.com "), http.StatusNoContent)
	code := server.Mail.WaitForMessage(email, "sign-in").Code

	response := verifyCode(server, strings.ToUpper(email), " "+code[:3]+"\u00a0"+code[3:]+"\n")

	assert.Equal(t, email, apptest.Decode[api.SignInResult](t, response, http.StatusOK).User.Email)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	for _, address := range []string{" ", "sam", "sam@localhost", "a@b.com, c@d.com", "Sam <a@b.com>", "a@b.com\r\nBcc: c@d.com", "a\x00@b.com"} {
		message := apptest.RequireError(t, requestCode(server, address), http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, message, "email", "address %q", address)
	}
}

func TestVerificationNeedsCredential(t *testing.T) {
	response := apptest.NewServer(t).NewAnonymousClient().Post("/auth/verify", api.SignInVerification{Email: new(email)})

	apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCodeOfAnotherAddressIsInvalid(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestSignIn("other@example.com").Code

	apptest.RequireError(t, verifyCode(server, email, code), http.StatusBadRequest, api.ErrorCodeCodeInvalid)
}

func TestUnknownLinkIsInvalid(t *testing.T) {
	apptest.RequireError(t, verifyLink(apptest.NewServer(t), "unknown\x00"), http.StatusBadRequest, api.ErrorCodeCodeInvalid)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestSignIn(email).Code

	server.Clock.Advance(10 * time.Minute)

	apptest.RequireError(t, verifyCode(server, email, code), http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestUsingCodeConsumesItsLink(t *testing.T) {
	server := apptest.NewServer(t)
	message := server.RequestSignIn(email)

	apptest.RequireStatus(t, verifyCode(server, email, message.Code), http.StatusOK)

	apptest.RequireError(t, verifyLink(server, getLinkToken(t, message)), http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestEarlierCodeWorksAfterResend(t *testing.T) {
	server := apptest.NewServer(t)
	earlierCode := server.RequestSignIn(email).Code

	server.RequestSignIn(email)

	apptest.RequireStatus(t, verifyCode(server, email, earlierCode), http.StatusOK)
}

func TestCodeWorksAfterFourWrongAttempts(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestSignIn(email).Code

	submitWrongCodes(t, server, 4)

	apptest.RequireStatus(t, verifyCode(server, email, code), http.StatusOK)
}

func TestFiveWrongAttemptsExpireEveryPendingCode(t *testing.T) {
	server := apptest.NewServer(t)
	messages := []mail.Message{server.RequestSignIn(email), server.RequestSignIn(email)}

	submitWrongCodes(t, server, 5)

	for _, message := range messages {
		apptest.RequireError(t, verifyCode(server, email, message.Code), http.StatusBadRequest, api.ErrorCodeCodeExpired)
	}
}

func TestConcurrentVerificationsUseCodeOnce(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestSignIn(email).Code

	statusCounts := apptest.CountConcurrentStatuses(8, func(int) apptest.Response { return verifyCode(server, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 7}, statusCounts)
}

func TestConcurrentFirstSignInsCreateOneAccount(t *testing.T) {
	server := apptest.NewServer(t)
	messages := []mail.Message{server.RequestSignIn(email), server.RequestSignIn(email), server.RequestSignIn(email)}

	statusCounts := apptest.CountConcurrentStatuses(len(messages), func(index int) apptest.Response {
		return verifyCode(server, email, messages[index].Code)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3}, statusCounts)
	assert.Len(t, server.SignIn(email).GetMe().Memberships, 1)
}

func TestStoredHashesDoNotContainCredentials(t *testing.T) {
	server := apptest.NewServer(t)
	message := server.RequestSignIn(email)

	var stored model.SignInCode
	require.NoError(t, server.DB.Take(&stored).Error)

	assert.NotContains(t, string(stored.CodeHash), message.Code)
	assert.NotContains(t, string(stored.TokenHash), getLinkToken(t, message))
}

func TestMailFailureIsReported(t *testing.T) {
	server := apptest.NewServer(t)
	server.Mail.SetFailure(errors.New("SMTP refused"))

	message := apptest.RequireError(t, requestCode(server, email), http.StatusBadGateway, api.ErrorCodeMailFailed)

	assert.NotContains(t, message, "SMTP refused")
}

func TestSignInWorksWithoutRedis(t *testing.T) {
	server := apptest.NewServer(t)

	server.RedisProxy.Disconnect()

	assert.Equal(t, email, server.SignIn(email).GetMe().User.Email)
}

func TestOpeningLinkPageDoesNotConsumeToken(t *testing.T) {
	server := apptest.NewServer(t)
	message := server.RequestSignIn(email)
	linkToken := getLinkToken(t, message)

	page := server.NewAnonymousClient().Get(strings.TrimPrefix(message.Action.URL, server.URL))

	assert.Contains(t, string(page.Body), `href="snaglens://sign-in?token=`+linkToken+`"`)
	apptest.RequireStatus(t, verifyLink(server, linkToken), http.StatusOK)
}

func TestLinkPageEscapesToken(t *testing.T) {
	page := apptest.NewServer(t).NewAnonymousClient().Get("/auth/link?token=" + url.QueryEscape(`"><b>&next=1`))

	assert.Contains(t, string(page.Body), `token=%22%3e%3cb%3e%26next%3d1"`)
}
